export const money = {
  pay: {
    title: 'Thu tiền',
    text: 'Chạm vào số tiền trên phòng, rồi chạm Ghi nhận. Sửa số tiền nếu khách trả một phần và lặp lại cho mỗi hình thức. Thẻ Thanh toán liệt kê mọi khách còn nợ, kể cả khách đã đi.',
  },
  correct: {
    title: 'Hoàn tiền và sửa sai',
    text: 'Dùng Hoàn tiền khi bạn thực sự trả lại tiền. Nếu nhập sai, chạm Hoàn tác ngay sau khi lưu, hoặc chạm vào dòng trong bảng kê và hủy dòng đó. Dòng đã hủy vẫn hiển thị nhưng không tính vào tổng. Chạm vào khoản phí để giảm giá.',
  },
};
