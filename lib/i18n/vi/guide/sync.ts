export const sync = {
  sync: {
    title: 'Nhiều thiết bị',
    text: 'Với gói Business, các thiết bị cùng Wi-Fi ghép nối một lần bằng mã trong Cài đặt, Đồng bộ. Sau đó chúng tự đồng bộ khi cả hai ứng dụng đang mở, dù ai đang đăng nhập. Quản lý có thể tắt tính năng này tại đó và chạm Đồng bộ ngay khi cần. Nếu sơ đồ phòng báo mất liên lạc với một thiết bị, hãy mở ứng dụng và kiểm tra Wi-Fi trên thiết bị đó trước khi thu tiền khách. Nếu hai thiết bị cùng cho khách nhận một phòng, phòng sẽ hiện “2 lượt ở”: hãy chuyển phòng hoặc trả phòng cho một khách.',
  },
};
