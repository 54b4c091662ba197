export const getPendingResultAsync = jest.fn(async () => null);

export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
