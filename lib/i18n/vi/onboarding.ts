export const onboarding = {
  headline: 'Biết ngay ai nợ bao nhiêu',
  intro: 'Phòng, tiền cọc và thanh toán, lưu ngay trên thiết bị này. Không cần tài khoản, không cần internet.',
  name: 'Tên cơ sở',
  currency: 'Tiền tệ',
  currencyHint: 'Mọi khoản phí và thanh toán đều ghi bằng loại tiền này.',
  language: 'Ngôn ngữ',
  timeZone: 'Múi giờ',
  start: 'Bắt đầu',
  refused: { zone: 'Thiết bị không nhận biết múi giờ đó. Hãy chọn múi khác có cùng giờ.' },
};
