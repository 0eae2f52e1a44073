export const data = {
  backup: {
    title: 'Giữ dữ liệu an toàn',
    text: 'Mọi thứ chỉ lưu trên thiết bị này. Hãy thường xuyên sao lưu trong Cài đặt và cất tệp ở nơi khác. Khôi phục sẽ thay thế mọi dữ liệu trên thiết bị. Bản ghi không đọc được sẽ nằm trong Dữ liệu cần xem lại.',
  },
};
