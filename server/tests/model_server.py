"""A chat-completions server on loopback whose behaviour each test sets."""

import json
import threading
import time
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

REPLY_TEXT = "Proof it for longer."


def build_completion(content):
    return json.dumps({"choices": [{"message": {"role": "assistant", "content": content}}]})


class ModelRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        server.may_respond.wait()
        content = server.response_body.encode()
        with suppress(ConnectionError):
            self.send_response(server.status)
            self.send_header("Content-Length", str(len(content)))
            self.end_headers()
            for index in range(len(content)):
                self.wfile.write(content[index : index + 1])
                time.sleep(server.byte_delay_seconds)

    def log_message(self, *args):
        pass


class ModelServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.may_respond = threading.Event()
        self.reset()

    def reset(self):
        self.requests = []
        self.status = 200
        self.response_body = build_completion(REPLY_TEXT)
        self.byte_delay_seconds = 0
        self.may_respond.set()


@contextmanager
def run_model_server():
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()
