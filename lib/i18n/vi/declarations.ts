export const declarations = {
  title: 'Khai báo lưu trú',
  required: 'Mục bắt buộc',
  requiredHint: 'Hồ sơ khách sẽ không lưu được nếu thiếu các mục đã chọn ở đây.',
  export: 'Lượt ở cần khai báo',
  stays_other: 'Có {{count}} lượt khách ở trong những ngày này.',
  none: 'Không có khách ở trong những ngày này.',
  gaps_other: '{{count}} khách thiếu mục bắt buộc, mục đó sẽ để trống trong tệp.',
  missing: 'Thiếu: {{fields}}',
  incomplete: 'Không đọc được một số lượt ở hoặc khách nên tệp có thể chưa đầy đủ. Xem Dữ liệu cần xem lại.',
};
