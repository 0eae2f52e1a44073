export const team = {
  team: {
    title: 'Nhân viên và quản lý',
    text: 'Với gói Business, mỗi người có mã PIN và có thể mở, đóng ca. Hình ổ khóa đánh dấu phần dành cho quản lý. Khi cần duyệt để lưu, quản lý nhập mã PIN ngay tại chỗ và lễ tân vẫn giữ đăng nhập. Nếu có hồ sơ lễ tân, hồ sơ quản lý tự khóa sau năm phút không dùng; nhập mã PIN là thấy lại nội dung đang gõ.',
  },
  shifts: {
    title: 'Ca làm và két tiền',
    text: 'Đếm két khi mở ca, và đếm lại khi đóng ca. Khi lấy tiền trong két để chi, hãy ghi một khoản chi và đánh dấu Chi từ két, số đếm sẽ khớp. Ghi chú bàn giao của bạn hiện trên sơ đồ phòng cho người kế tiếp.',
  },
};
