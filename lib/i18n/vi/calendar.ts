export const calendar = {
  subtitle: 'Chạm vào ngày trống để đặt phòng',
  earlier: 'Các ngày trước',
  later: 'Các ngày sau',
  goTo: 'Đến ngày',
  previousMonth: 'Tháng trước',
  nextMonth: 'Tháng sau',
  free: 'Đặt {{room}} ngày {{day}}',
  stays_other: '{{count}} lượt ở',
};
