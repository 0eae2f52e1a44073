export const invoices = {
  title: 'Hóa đơn',

  draft: 'Hóa đơn mới',
  choose: 'Hóa đơn của bảng kê này',
  notIssued: 'Bản xem trước. Số hóa đơn được cấp khi chia sẻ hoặc lưu.',
  issued: 'Lập ngày {{date}}',
  replaces: 'Thay thế {{number}}',
  replacedBy: 'Hóa đơn {{number}} đã thay thế hóa đơn này.',
  outdated: 'Bảng kê đã thay đổi kể từ khi lập hóa đơn này.',
  billedTo: 'Khách hàng',
  net: 'Trước thuế',

  taxAt: '{{label}} {{rate}}%',
  taxIncluded: 'đã gồm {{tax}}',
  share: 'Chia sẻ',
  saved: 'Đã lưu hóa đơn {{number}}',
  noCopy: 'Hóa đơn này chỉ còn số và tổng tiền nên không thể in lại.',
  printFailed:
    'Đã lập hóa đơn {{number}} nhưng không tạo được PDF. Hãy thử lại: số hóa đơn vẫn giữ nguyên. ({{cause}})',
  empty: {
    title: 'Chưa có gì để lập hóa đơn',
    message: 'Hóa đơn cần có khoản phí. Hãy cho khách nhận phòng hoặc thêm phí.',
  },
  correction: 'Hóa đơn điều chỉnh',
  because: 'Lý do: {{reason}}',
  reason: 'Lý do điều chỉnh',
  cause: {
    charges: 'Các khoản phí đã thay đổi',
    customer: 'Khách hàng đã thay đổi',
    twice: 'Đã xuất hai lần',
    copy: 'Không còn bản lưu',
  },
  page: 'Trang {{page}}/{{pages}}',
  columns: {
    qty: 'SL',
    unitPrice: 'Đơn giá',
    amount: 'Thành tiền',
    taxAdded: 'Thuế thêm',
    total: 'Tổng',
  },
  customer: {
    title: 'Xuất cho công ty',
    name: 'Tên công ty',
    hint: 'Để trống để xuất cho khách.',
    use: 'Ghi lên hóa đơn',
  },
  subtotal: 'Cộng trước thuế',
};
