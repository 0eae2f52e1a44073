export const stays = {
  start: {
    title: 'Bắt đầu',
    text: 'Thêm phòng và giá trong Cài đặt, Phòng và giá. Sơ đồ phòng sẽ cho biết phòng trống, đã đặt, có khách, chưa dọn hay đang sửa. Chạm vào phòng để xem các lượt ở hoặc đánh dấu đã dọn.',
  },
  book: {
    title: 'Đặt phòng và nhận phòng',
    text: 'Chạm + trên sơ đồ, hoặc Khách vãng lai trong một phòng. Nhập tên khách, chọn phòng và ngày, và sửa giá nếu đã thỏa thuận giá khác. Nếu khách đang ở quầy, chọn Nhận phòng ngay; khách theo giờ không cần tên. Trước 06:00, đêm hiện tại vẫn được tính, trừ khi bạn chọn Đến sớm. Nếu khách đến khác ngày đã đặt, Nhận phòng sẽ hỏi tính tiền theo thời gian nào. Một tháng là 30 ngày; giờ hoặc tháng chưa trọn vẫn tính đủ.',
  },
  checkOut: {
    title: 'Trả phòng',
    text: 'Chạm vào phòng, rồi chạm Trả phòng. Nếu khách còn nợ, còn dư hoặc thời gian ở khác lúc đặt, ứng dụng sẽ hỏi cách xử lý. Menu của lượt ở cũng cho phép hủy đặt phòng và xuất hóa đơn.',
  },
  change: {
    title: 'Thay đổi lượt ở',
    text: 'Menu của lượt ở cho phép đổi ngày, phòng và giá, hoặc thêm một tháng cho khách thuê tháng. Chỉ phần chênh lệch được tính, và số tiền hiện ra trước khi bạn lưu. Sửa thông tin dùng để sửa giờ đến, giờ đi, khách, kênh và công ty trả tiền phòng. Xem lịch sử, dưới bảng kê, cho biết ai đã thay đổi gì.',
  },
  guests: {
    title: 'Khách',
    text: 'Nhập tên hoặc số điện thoại để tìm khách cũ rồi chạm vào: bạn sẽ thấy khách còn nợ bao nhiêu. Ghi tên người ở cùng trong Sửa thông tin, Khách ở cùng; mỗi người có một dòng trong khai báo lưu trú. Nếu một người bị nhập hai lần, quản lý mở một trong hai hồ sơ, chọn Sửa thông tin khách rồi gộp lại.',
  },
};
