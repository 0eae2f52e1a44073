export const team = {
  team: {
    title: 'Nhân viên và nhiều thiết bị',
    text: 'Với gói Business, mỗi người có mã PIN và có thể mở, đóng ca. Các thiết bị cùng Wi-Fi ghép nối một lần bằng mã. Sau đó, quản lý chạm Đồng bộ ngay trong Cài đặt, Đồng bộ. Nếu hai thiết bị cùng cho khách nhận một phòng, phòng sẽ hiện “2 lượt ở”: hãy chuyển phòng hoặc trả phòng cho một khách.',
  },
};
