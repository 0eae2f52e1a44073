export const clock = {
  behind:
    'Thiết bị này báo bây giờ là {{now}}, sớm hơn lần lưu cuối lúc {{last}}. Nếu đồng hồ sai, hãy chỉnh lại trong cài đặt thiết bị trước.',
  ahead:
    'Thiết bị này báo bây giờ là {{now}}, rất lâu sau lần lưu cuối lúc {{last}}. Nếu đồng hồ sai, hãy chỉnh lại trong cài đặt thiết bị trước.',
  disagrees:
    'Thiết bị này báo bây giờ là {{now}}, còn {{name}} báo {{theirs}}. Nếu đồng hồ sai, hãy chỉnh lại trong cài đặt thiết bị trước.',
  notice: 'Có mục ghi ngày trong tương lai.',
  title: 'Ghi ngày trong tương lai',
  hint: 'Nếu đồng hồ thiết bị này đúng, các mục này đã được lưu khi đồng hồ sai. Chạm vào từng mục để ghi lại ngày thật.',
  realTime: 'Thời điểm thật',
  kinds: {
    stayChanges: 'Thay đổi lưu trú',
    invoices: 'Hóa đơn',
    shifts: 'Ca làm',
    expenses: 'Khoản chi',
  },
  empty: {
    title: 'Không có mục nào ghi ngày tương lai',
    message: 'Các mục lưu khi đồng hồ chạy trước sẽ hiện ở đây.',
  },
};
