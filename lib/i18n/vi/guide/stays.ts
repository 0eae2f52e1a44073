export const stays = {
  start: {
    title: 'Bắt đầu',
    text: 'Thêm phòng và giá trong Cài đặt, Phòng và giá. Sơ đồ phòng sẽ cho biết phòng trống, đã đặt, có khách, chưa dọn hay đang sửa. Chạm vào phòng để xem các lượt ở hoặc đánh dấu đã dọn.',
  },
  book: {
    title: 'Đặt phòng và nhận phòng',
    text: 'Chạm + trên sơ đồ. Nhập tên khách, chọn phòng và ngày, rồi nhập tiền cọc nếu có. Nếu khách đang ở quầy, chọn Nhận phòng ngay. Tiền phòng được tính khi nhận phòng. Một tháng là 30 ngày; giờ hoặc tháng chưa trọn vẫn tính đủ.',
  },
  checkOut: {
    title: 'Trả phòng và đổi kế hoạch',
    text: 'Chạm vào phòng, rồi chạm Trả phòng. Nếu khách còn nợ, còn dư hoặc thời gian ở khác lúc đặt, ứng dụng sẽ hỏi cách xử lý. Menu của lượt ở cho phép đổi ngày, chuyển phòng, hủy và xuất hóa đơn.',
  },
};
