export const expenses = {
  title: 'Chi phí',
  add: 'Thêm khoản chi',
  edit: 'Sửa khoản chi',
  saveAmount: 'Lưu khoản chi {{amount}}',
  saved: 'Đã lưu khoản chi',
  category: 'Danh mục',
  uncategorised: 'Không có danh mục',
  usual: 'Danh mục thường dùng',
  categories: {
    supplies: 'Vật tư',
    utilities: 'Điện nước',
    repairs: 'Sửa chữa',
    wages: 'Tiền lương',
    rent: 'Tiền thuê nhà',
  },
  delete: {
    label: 'Xóa khoản chi',
    title: 'Xóa khoản chi này?',
    message: '{{amount}} sẽ không còn trong báo cáo. Không thể hoàn tác.',
    done: 'Đã xóa khoản chi',
  },
  empty: { title: 'Tháng này chưa có khoản chi', message: 'Ghi lại các khoản chi của cơ sở để xem trong Báo cáo.' },
};
