export const data = {
  backup: {
    title: 'Giữ dữ liệu an toàn',
    text: 'Mọi thứ chỉ lưu trên thiết bị này. Sơ đồ phòng sẽ nhắc sao lưu khi dữ liệu mới hơn bản gần nhất một tuần: hãy chạm vào thông báo và cất tệp ở nơi khác. Trên Android, chỉ cần chọn thư mục một lần, mỗi ngày dùng ứng dụng sẽ có một bản sao lưu ở đó. Bản sao lưu có thông tin khách và không được mã hóa. Bản ghi không đọc được sẽ nằm trong Dữ liệu cần xem lại. Thẻ của bản ghi cho thấy phần còn đọc được. Hãy nhập lại từ đó rồi xóa thẻ. Trong lúc chờ, số dư liên quan được đánh dấu, và phòng bị mất lượt ở sẽ không nhận khách khác.',
  },
  restore: {
    title: 'Khôi phục bản sao lưu',
    text: 'Khôi phục sẽ thay thế mọi dữ liệu trên thiết bị, sau khi cho bạn xem những gì thay đổi. Bạn vẫn là quản lý với mã PIN hiện tại. Dữ liệu bị thay thế được giữ làm bản dự phòng: trong mục Sao lưu, bạn có thể quay về hoặc xóa khi không cần nữa.',
  },
};
