export const SaveFormat = { JPEG: "jpeg" };

/** Every source decodes as 3000 × 4000, except a URI that contains "damaged". The output URI is the source's. */
function createContext(uri: string) {
    let size = { width: 3000, height: 4000 };
    return {
        resize: ({ width }: { width: number }) => (size = { width, height: (size.height * width) / size.width }),
        crop: ({ width, height }: typeof size) => (size = { width, height }),
        release: () => undefined,
        async renderAsync() {
            if (uri.includes("damaged")) throw new Error(`Cannot decode ${uri}`);
            return { ...size, release: () => undefined, saveAsync: async () => ({ uri, ...size }) };
        },
    };
}

export const ImageManipulator = { manipulate: jest.fn(createContext) };
