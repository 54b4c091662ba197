import type { Page, Request } from "@playwright/test";

const pendingRequestsByPage = new WeakMap<Page, Set<Request>>();

/** Records photo downloads. A private photo loads by `fetch`, so no image element shows that it is pending. */
export function trackPhotoRequests(page: Page) {
    const pendingRequests = new Set<Request>();
    pendingRequestsByPage.set(page, pendingRequests);
    page.on("request", (request) => {
        if (request.isNavigationRequest()) pendingRequests.clear();
        else if (request.url().includes("/media/")) pendingRequests.add(request);
    });
    page.on("requestfinished", (request) => pendingRequests.delete(request));
    page.on("requestfailed", (request) => pendingRequests.delete(request));
}

export function hasPendingPhotoRequests(page: Page) {
    return Boolean(pendingRequestsByPage.get(page)?.size);
}
