export const declarations = {
  title: 'Khai báo lưu trú',
  required: 'Mục bắt buộc',
  requiredHint:
    'Biểu mẫu khách sẽ không lưu nếu thiếu các mục được chọn ở đây, và khách cũ sẽ được hỏi khi nhận phòng.',
  export: 'Lượt ở cần khai báo',
  stays_other: 'Có {{count}} lượt khách ở trong những ngày này.',
  none: 'Không có khách ở trong những ngày này.',
  gaps_other: '{{count}} khách thiếu mục bắt buộc, mục đó sẽ để trống trong tệp.',
  missing: 'Thiếu: {{fields}}',
  incomplete: 'Không đọc được một số lượt ở hoặc khách nên tệp có thể chưa đầy đủ. Xem Dữ liệu cần xem lại.',
  unnamed_other: '{{count}} lượt ở có người lớn chưa ghi tên. Hãy ghi tên trong menu của lượt ở, mục Sửa thông tin.',
  showRest_other: 'Xem thêm {{count}}',
};
