export type OrderParams = {
    Checkout: { listingId: string; doctorId?: string };
    OrderDetail: { orderId: string };
    Booking: { orderId: string };
};
