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
  remaining: 'Số dư lúc {{when}}',
  incomplete: 'Không đọc được một dòng của bảng kê nên số dư chỉ là tạm tính.',
};
