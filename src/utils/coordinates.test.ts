import { formatMapCoordinates, parseMapCoordinates } from "./coordinates";

it.each(["121.445,31.223", "31.223, 121.445", "１２１．４４５，３１．２２３"])(
    "converts %j from GCJ-02 to WGS-84",
    (text) => {
        expect(parseMapCoordinates(text)).toEqual({
            lat: expect.closeTo(31.2249, 3),
            lng: expect.closeTo(121.4404, 3),
        });
    },
);

it.each(["", "121.445", "Jing’an", "2.35, 48.85"])("rejects %j", (text) => {
    expect(parseMapCoordinates(text)).toBeUndefined();
});

it("keeps a position within a metre through formatting and parsing", () => {
    const position = { lat: 39.9289, lng: 116.4563 };

    expect(parseMapCoordinates(formatMapCoordinates(position))).toEqual({
        lat: expect.closeTo(position.lat, 5),
        lng: expect.closeTo(position.lng, 5),
    });
});
