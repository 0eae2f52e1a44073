export const receipt = {
  open: 'Biên nhận',
  hint: 'Chia sẻ dạng PDF',
  title: {
    deposit: 'Biên nhận đặt cọc',
    payment: 'Biên nhận thanh toán',
    refund: 'Biên nhận hoàn tiền',
    security: 'Biên nhận tiền bảo đảm',
    security_return: 'Biên nhận trả tiền bảo đảm',
  },
  reference: 'Mã tham chiếu {{reference}}',
  taxId: 'Mã số thuế {{taxId}}',

  incomplete: 'Không đọc được một dòng của bảng kê nên số dư chỉ là tạm tính.',
  balanceAfter: 'Số dư sau khoản này',
  securityAfter: 'Tiền bảo đảm còn giữ',
  statement: {
    open: 'Chia sẻ sao kê',
    hint: 'Các khoản đã tính, đã trả và còn nợ, dạng văn bản',
    title: 'Sao kê của {{guest}}',
    latest: '{{shown}} dòng mới nhất trong {{total}} dòng:',
  },
};
