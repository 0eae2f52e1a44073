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
  chargeFor: 'Tính theo:',
  bike: {
    out: 'Xe {{plate}} chưa được trả.',
    booked: 'Xe {{plate}} vẫn đang được đặt.',
    back: 'Lượt thuê xe {{plate}} chưa tất toán.',
    deposit: 'Đang giữ {{amount}} tiền cọc xe.',
  },
  payerOwes: '{{payer}} nợ {{amount}} tiền phòng.',

  useCredit: 'Dùng {{amount}} tiền dư ở bảng kê khác',
  usesCredit: 'Dùng {{amount}} tiền dư.',
  letGo: 'Bỏ qua {{amount}}, tính là giảm giá',
  letsGo: 'Giảm {{amount}} trên bảng kê.',
  letGoOnly: 'Bỏ qua {{amount}} và trả phòng',
  returnSecurity: 'Trả lại {{amount}} và trả phòng',
  setDeparture: 'Khách đã đi trước đó',
  leftAt: 'Đi lúc',
  owesElsewhere: 'Khách còn nợ {{amount}} ở bảng kê khác.',
};
