import { createServer, type Server } from "node:http";
import sirv from "sirv";

/** Serves the built site to this computer only. Any address without a file gets the app, which finds its screen. */
export function serveSite(folder: string, port: number): Promise<Server> {
    // The fonts lie under a folder named `.pnpm`.
    const server = createServer(sirv(folder, { single: true, etag: true, dotfiles: true }));
    return new Promise((resolve, reject) => {
        server.once("error", reject).listen(port, "127.0.0.1", () => resolve(server));
    });
}
