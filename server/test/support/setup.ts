import { beforeEach } from "vitest";
import { resetTestServer } from "./test-server";

beforeEach(resetTestServer);
