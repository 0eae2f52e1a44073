export const reports = {
  reports: {
    title: 'Báo cáo',
    text: 'Chọn một khoảng ngày. Doanh thu là tiền đã thu trong khoảng đó, trừ tiền hoàn. Còn nợ là số nợ vào cuối khoảng đó. Kỳ đã qua liệt kê những gì thay đổi sau đó. Mỗi mục xuất được tệp CSV, và mục Phí đã tính có thuế và hóa đơn cho kế toán.',
  },
  day: {
    title: 'Tiền trong ngày',
    text: 'Mục Thanh toán mở ở hôm nay: tiền đã thu, tiền mặt ròng và ai còn nợ. Thay đổi liệt kê mọi lần hủy, giảm giá, hoàn tiền và xóa nợ, kèm người làm và lý do. Tìm kiếm giúp tìm một khoản nợ hoặc khoản thu, còn Chia sẻ gửi cả ngày thành một tin nhắn. Bộ lọc trên sơ đồ phòng cho biết ai đến, ai đi và ai còn nợ.',
  },
  invoices: {
    title: 'Hóa đơn',
    text: 'Hóa đơn có số khi bạn chia sẻ hoặc lưu lần đầu, và giữ số đó sau khi khách trả tiền. Xuất cho công ty thêm tên, mã số thuế và địa chỉ. Nếu khoản phí hoặc khách hàng thay đổi, một hóa đơn điều chỉnh sẽ thay thế. Đây không phải hóa đơn điện tử được chứng nhận.',
  },
};
