import type { AddressInfo } from "node:net";
import express from "express";

// The benchmarks' baseline: the least that an Express route with a JSON body can cost.
const httpServer = express()
  .post("/echo", express.json(), (request, response) => void response.json(request.body))
  .listen(0, "127.0.0.1", () => {
    console.log(JSON.stringify({ url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}` }));
  });
