export const reminders = {
  title: 'Nhắc trả phòng',
  time: 'Giờ nhắc',
  timeIs: 'Nhắc lúc {{time}}',
  timeHint: 'Vào mỗi ngày có khách đến hạn trả phòng, theo giờ của cơ sở.',
  today: 'Trả phòng hôm nay',
  nobody: 'Hôm nay không có khách đến hạn trả phòng.',
  list: '{{others}} và {{last}}',
  banner_other: '{{rooms}} trả hôm nay',
  bannerCount_other: '{{count}} phòng trả hôm nay',
  allow: 'Cho phép thông báo',
  delivery: {
    granted: 'Lời nhắc hiện dưới dạng thông báo trên thiết bị này, kể cả khi đã đóng ứng dụng.',
    askable: 'Chưa cho phép thông báo nên lời nhắc hiện trên Sơ đồ phòng.',
    blocked: 'Thông báo của ứng dụng đang tắt nên lời nhắc hiện trên Sơ đồ phòng.',
    failed: 'Thiết bị không hẹn được thông báo nên lời nhắc hiện trên Sơ đồ phòng.',
    unsupported: 'Trong trình duyệt, lời nhắc hiện trên Sơ đồ phòng.',
  },
};
