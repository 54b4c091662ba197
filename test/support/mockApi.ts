import axios from "axios";
import MockAdapter from "axios-mock-adapter";

/** Answers the app's requests. An unmatched request gets a 404. */
export const mockApi = new MockAdapter(axios);
