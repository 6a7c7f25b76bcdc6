"""A TCP proxy in front of the test database, which simulates a stopped or frozen server."""

import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

POLL_INTERVAL_S = 0.01


class RelayHandler(BaseRequestHandler):
    def handle(self):
        proxy = self.server
        with suppress(OSError), proxy.connect_upstream() as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while proxy.state != "stopped":
                sources = [] if proxy.state == "frozen" else list(peers)
                for source in select.select(sources, [], [], POLL_INTERVAL_S)[0]:
                    data = source.recv(65536)
                    if not data:
                        return
                    if proxy.state == "running":
                        peers[source].sendall(data)


class DatabaseProxy(ThreadingTCPServer):
    """`state` is "running", "stopped" (closes connections) or "frozen" (never answers)."""

    daemon_threads = True

    def __init__(self, engine):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        with engine.connect() as connection:
            info = connection.connection.dbapi_connection.info
            self.upstream_host, self.upstream_port = info.host, info.port
        host, port = self.server_address
        url = engine.url.set(host=host, port=port).difference_update_query(["host", "port"])
        self.database_url = url.render_as_string(hide_password=False)
        self.state = "running"
        Thread(target=self.serve_forever, args=[POLL_INTERVAL_S], daemon=True).start()

    def connect_upstream(self):
        if not self.upstream_host.startswith("/"):
            return socket.create_connection((self.upstream_host, self.upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self.upstream_host}/.s.PGSQL.{self.upstream_port}")
        return upstream
