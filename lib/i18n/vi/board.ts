export const board = {
  narrow: 'Ai đến, đi hoặc còn nợ',
  allRooms: 'Hiện mọi phòng',
  lists: {
    arrivingToday: 'Đến hôm nay',
    leavingToday: 'Đi hôm nay',
    arrivingTomorrow: 'Đến ngày mai',
    leavingTomorrow: 'Đi ngày mai',
    owing: 'Còn nợ',
    missed: 'Chưa đến',
  },
  notArrived: 'Khách chưa đến',
  nobody: 'Không có ai',
  nobodyHint: 'Hãy chọn danh sách khác, hoặc hiện mọi phòng.',
  missedOne: '{{guest}} chưa đến. Hãy nhận phòng, hoặc ghi là không đến.',
  missedMany: '{{number}} khách chưa đến. Hãy nhận phòng, hoặc ghi là không đến.',
};
