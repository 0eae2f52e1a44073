export const checkOut = {
  open: 'Trả phòng',
  title: 'Trả phòng cho {{guest}}',
  early: 'Khách trả phòng sớm. Tính theo:',
  late: 'Khách ở lâu hơn đã đặt. Tính theo:',
  basis: {
    booked: 'Đã đặt: {{units}}, {{amount}}',
    used: 'Đã ở: {{units}}, {{amount}}',
    night: 'Tính theo đêm: {{amount}}',
  },
  bikeOut_other: 'Khách còn {{count}} xe chưa trả.',
  payment: {
    amount: 'Thu ngay',
    settle: 'Thu {{amount}} và trả phòng',
    blank: 'Thu tiền và trả phòng',
    leave: 'Trả phòng, còn nợ {{amount}}',
  },
  refund: {
    amount: 'Hoàn ngay',
    settle: 'Hoàn {{amount}} và trả phòng',
    blank: 'Hoàn tiền và trả phòng',
    leave: 'Giữ {{amount}} tiền dư và trả phòng',
  },
  goBack: 'Quay lại',
  refused: {
    chooseBasis: 'Hãy chọn giá đã đặt hoặc giá theo thời gian đã ở.',
    billChanged: 'Bảng kê vừa thay đổi. Hãy xem lại số mới rồi thử lại.',
    chooseSecurity: 'Đang giữ {{amount}} tiền bảo đảm. Hãy chọn cách xử lý.',
    refundOverCredit: 'Khách còn dư {{amount}}, nên ở đây chỉ hoàn được tối đa chừng đó.',
  },
};
