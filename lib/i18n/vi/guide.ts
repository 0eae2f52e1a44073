export const guide = {
  title: 'Hướng dẫn sử dụng',
  topics: {
    start: {
      title: 'Bắt đầu',
      text: 'Thêm phòng và giá trong Cài đặt, Phòng và giá. Sơ đồ phòng sẽ cho biết phòng trống, đã đặt, có khách, chưa dọn hay đang sửa. Chạm vào phòng để xem các lượt ở hoặc đánh dấu đã dọn.',
    },
    book: {
      title: 'Đặt phòng và nhận phòng',
      text: 'Chạm + trên sơ đồ. Nhập tên khách, chọn phòng và ngày, rồi nhập tiền cọc nếu có. Nếu khách đang ở quầy, chọn Nhận phòng ngay. Tiền phòng được tính khi nhận phòng. Một tháng là 30 ngày; giờ hoặc tháng chưa trọn vẫn tính đủ.',
    },
    pay: {
      title: 'Thu tiền',
      text: 'Chạm vào số tiền trên phòng, rồi chạm Ghi nhận. Sửa số tiền nếu khách trả một phần và lặp lại cho mỗi hình thức. Thẻ Thanh toán liệt kê mọi khách còn nợ, kể cả khách đã đi.',
    },
    correct: {
      title: 'Hoàn tiền và sửa sai',
      text: 'Dùng Hoàn tiền khi bạn thực sự trả lại tiền. Nếu nhập sai, chạm Hoàn tác ngay sau khi lưu, hoặc chạm vào dòng trong bảng kê và hủy dòng đó. Dòng đã hủy vẫn hiển thị nhưng không tính vào tổng. Chạm vào khoản phí để giảm giá.',
    },
    checkOut: {
      title: 'Trả phòng và đổi kế hoạch',
      text: 'Chạm vào phòng, rồi chạm Trả phòng. Nếu khách còn nợ, còn dư hoặc thời gian ở khác lúc đặt, ứng dụng sẽ hỏi cách xử lý. Menu của lượt ở cho phép đổi ngày, chuyển phòng, hủy và xuất hóa đơn.',
    },
    reports: {
      title: 'Báo cáo',
      text: 'Chọn khoảng ngày. Doanh thu là tiền nhận trong khoảng đó trừ tiền hoàn. Công nợ là số còn nợ vào cuối khoảng. Mỗi mục xuất được tệp CSV cho bảng tính.',
    },
    backup: {
      title: 'Giữ dữ liệu an toàn',
      text: 'Mọi thứ chỉ lưu trên thiết bị này. Hãy thường xuyên sao lưu trong Cài đặt và cất tệp ở nơi khác. Khôi phục sẽ thay thế mọi dữ liệu trên thiết bị. Bản ghi không đọc được sẽ nằm trong Dữ liệu cần xem lại.',
    },
    team: {
      title: 'Nhân viên và nhiều thiết bị',
      text: 'Với gói Business, mỗi người có mã PIN và có thể mở, đóng ca. Các thiết bị cùng Wi-Fi ghép nối một lần bằng mã. Sau đó, quản lý chạm Đồng bộ ngay trong Cài đặt, Đồng bộ. Nếu hai thiết bị cùng cho khách nhận một phòng, phòng sẽ hiện “2 lượt ở”: hãy chuyển phòng hoặc trả phòng cho một khách.',
    },
  },
};
