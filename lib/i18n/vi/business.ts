export const business = {
  onDocuments: 'Trên hóa đơn và biên nhận',
  address: 'Địa chỉ',
  taxId: 'Mã số thuế',
  logo: { label: 'Logo', choose: 'Chọn ảnh', remove: 'Bỏ logo' },
  currencyLocked: 'Đã có khoản phí hoặc thanh toán, nên chỉ có thể sửa sang loại tiền có cùng số chữ số thập phân.',
  currencyRename: 'Mọi số tiền giữ nguyên con số và sẽ hiện bằng {{currency}}. Không quy đổi tỷ giá.',
  currencyChange:
    'Giá và chi phí giữ nguyên con số, làm tròn theo số thập phân của {{currency}}. Không quy đổi tỷ giá.',
  tax: {
    rate: 'Thuế suất (%)',
    rateHint: 'Áp dụng từ bây giờ. Các khoản đã có trong bảng kê giữ nguyên thuế.',
    label: 'Tên trên hóa đơn',
    labelHint: 'Ví dụ: VAT hoặc GTGT.',
    included: 'Giá đã gồm thuế',
    includedHint: 'Nếu không, thuế được cộng thêm.',
    stillOn: 'Các khoản mới vẫn chịu thuế {{rate}}%. Muốn đặt mức khác, hoặc bật lại mức này, cần gói Pro.',
    turnOff: 'Tắt thuế',
    turnedOff: 'Các khoản mới không tính thuế',
  },
  numbers: {
    title: 'Số hóa đơn',
    prefix: 'Tiền tố',
    next: 'Số tiếp theo',
    sentence: 'Hóa đơn tiếp theo sẽ là {{number}}.',
  },
  refused: { numberUsed: 'Các số đến {{last}} đã dùng. Hãy nhập từ {{next}} trở lên.' },
};
