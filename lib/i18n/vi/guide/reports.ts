export const reports = {
  reports: {
    title: 'Báo cáo',
    text: 'Chọn khoảng ngày. Doanh thu là tiền nhận trong khoảng đó trừ tiền hoàn. Công nợ là số còn nợ vào cuối khoảng. Mỗi mục xuất được tệp CSV cho bảng tính.',
  },
};
