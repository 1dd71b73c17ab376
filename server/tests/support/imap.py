from socketserver import TCPServer
from threading import Thread


class ImapServer(TCPServer):
    """The part of IMAP that the bounce mailbox uses, on a loopback port. UIDs count from 1."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ImapSession)
        self.url = f"imap://bounces%40example.com:p%2Fword@127.0.0.1:{self.server_address[1]}"
        self.messages = []
        self.seen_uids = set()

    def __enter__(self):
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}).start()
        return self

    def __exit__(self, *exception_info):
        self.shutdown()
        self.server_close()


class ImapSession:
    def __init__(self, connection, client_address, server):
        self.server = server
        with connection.makefile("rwb", buffering=0) as self.stream:
            self.serve_commands()

    def serve_commands(self):
        self.write_line("* OK ready")
        for line in self.stream:
            tag, *words = line.decode().replace('"', "").split()
            self.write_line(f"{tag} {self.run_command(words)} done")

    def run_command(self, words):
        match words:
            case ["CAPABILITY"]:
                self.write_line("* CAPABILITY IMAP4rev1")
            case ["LOGIN", "bounces@example.com", "p/word"]:
                pass
            case ["SELECT", "INBOX"]:
                self.write_line(f"* {len(self.server.messages)} EXISTS")
            case ["UID", "SEARCH", "UNSEEN"]:
                unseen_uids = set(range(1, len(self.server.messages) + 1)) - self.server.seen_uids
                self.write_line(" ".join(["* SEARCH", *map(str, sorted(unseen_uids))]))
            case ["UID", "FETCH", uid, "(BODY.PEEK[])"]:
                message = self.server.messages[int(uid) - 1]
                self.write_line(f"* {uid} FETCH (UID {uid} BODY[] {{{len(message)}}}")
                self.stream.write(message + b")\r\n")
            case ["UID", "STORE", uid, "+FLAGS.SILENT", r"(\Seen)"]:
                self.server.seen_uids.add(int(uid))
            case ["LOGOUT"]:
                self.write_line("* BYE")
            case _:
                return "NO"
        return "OK"

    def write_line(self, line):
        self.stream.write(f"{line}\r\n".encode())
