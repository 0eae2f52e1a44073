export const money = {
  pay: {
    title: 'Thu tiền',
    text: 'Chạm vào số tiền trên phòng, rồi chạm Ghi nhận. Sửa số tiền nếu khách trả một phần và lặp lại cho mỗi hình thức. Khi một người trả cho nhiều phòng, hãy chọn các phòng đó ngay lúc thu, hoặc thu tiền ở trang của khách. Nợ cũ nhất được trả trước và chỉ có một biên nhận. Thẻ Thanh toán liệt kê mọi khách còn nợ, kể cả khách đã đi.',
  },
  correct: {
    title: 'Hoàn tiền và sửa sai',
    text: 'Dùng Hoàn tiền khi bạn thực sự trả lại tiền. Nếu sau đó khách sẽ nợ, hãy chọn khoản được hoàn để bảng kê giảm theo. Nếu nhập sai, chạm Hoàn tác ngay sau khi lưu, hoặc chạm vào dòng rồi sửa hay hủy. Dòng đã hủy vẫn hiển thị nhưng không tính vào tổng; chạm vào để khôi phục. Lễ tân phải nêu lý do khi giảm giá hoặc hoàn quá số tiền dư. Hủy dòng, sửa, xóa nợ và giảm quá một phần tư cần mã PIN của quản lý.',
  },
  charges: {
    title: 'Phụ thu và giảm giá',
    text: 'Chạm Thêm phí trên lượt ở. Khoản phí gần đây được điền lại chỉ với một chạm, kèm giá và thuế. Với phí du lịch, chọn thuế suất khác và nhập 0. Chạm vào khoản phí để giảm giá, hoặc chọn Giảm giá tiền phòng trong menu.',
  },
  rent: {
    title: 'Tiền thuê tháng và tiền bảo đảm',
    text: 'Khách thuê tháng nợ mỗi tháng kể từ ngày đầu của tháng đó. Các tháng sau nằm ở mục Các tháng sắp tới, và tiền trả cho chúng hiện là Trả trước. Nhận tiền bảo đảm từ menu của lượt ở. Đó là tiền của khách nên không trừ vào bảng kê cho đến khi bạn chạm vào và chọn như vậy. Nếu có hư hỏng, hãy thêm khoản phí trước.',
  },
  payers: {
    title: 'Khi công ty hoặc đại lý trả tiền',
    text: 'Khách chỉ phải trả phần của mình. Phần của bên trả có một dòng riêng trên lượt ở: chạm vào để thu tiền. Nếu đại lý giữ lại hoa hồng, hãy nhập số tiền thực nhận và chọn rằng họ giữ phần còn lại.',
  },
  balances: {
    title: 'Tiền dư, nợ cũ và nợ khó đòi',
    text: 'Khi khách còn tiền dư quay lại, lượt ở mới sẽ gợi ý dùng khoản đó. Menu trên trang của khách cho phép thêm số dư đầu kỳ từ sổ cũ và chia sẻ sao kê. Xóa khoản nợ không thể thu từ menu của lượt ở. Nếu bạn để sau mới quyết định về tiền cọc của đặt phòng đã hủy, trang đó sẽ hỏi lại.',
  },
  leaving: {
    title: 'Tất toán khi trả phòng',
    text: 'Trả phòng hiển thị số còn nợ và thu bằng một nút. Bước này cũng dùng tiền dư của khách, xử lý tiền bảo đảm và nhắc xe chưa trả. Nhập ít hơn để phần còn lại thành nợ, hoặc bỏ qua như một khoản giảm giá. Nếu khách đã đi rồi, hãy nhập giờ họ đi.',
  },
};
