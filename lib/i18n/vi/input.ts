export const input = {
  required: 'Hãy điền mục này.',
  choose: 'Hãy chọn một mục.',
  tooLong: 'Tối đa {{max}} ký tự.',
  aboveZero: 'Hãy nhập số lớn hơn 0.',
  wholeNumber: 'Hãy nhập số nguyên từ {{min}} đến {{max}}.',
  percent: 'Hãy nhập phần trăm từ 0 đến 100.',
  day: 'Hãy nhập đủ ngày tháng năm.',
  time: 'Hãy nhập giờ.',
  amount: {
    empty: 'Hãy nhập một số, ví dụ {{example}}.',
    sign: 'Hãy bỏ dấu cộng hoặc trừ: số tiền không thể âm.',
    letters: 'Chỉ dùng chữ số, không có chữ cái hay ký hiệu tiền tệ khác, ví dụ {{example}}.',
    ambiguous: 'Chưa rõ dấu này là hàng nghìn hay thập phân. Hãy viết như {{example}}.',
    grouping: 'Dấu hàng nghìn đặt sai chỗ. Hãy viết như {{example}}.',
    decimals: 'Quá nhiều chữ số thập phân. Hãy viết như {{example}}.',
    tooLarge: 'Số quá lớn: tối đa là {{most}}.',
  },
};
