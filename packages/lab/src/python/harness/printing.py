import io


class CappedOutput(io.TextIOBase):
    """Keeps the start of what is printed, so that endless printing fills no memory."""

    encoding = "utf-8"

    def __init__(self, limit: int) -> None:
        self.parts: list[str] = []
        self.room = limit
        self.truncated = False

    def writable(self) -> bool:
        return True

    def write(self, text: str) -> int:
        if not isinstance(text, str):
            raise TypeError(f"write() argument must be str, not {type(text).__name__}")
        if text and not self.truncated:
            self.parts.append(text[: self.room])
            self.truncated = len(text) > self.room
            self.room -= len(text)
        return len(text)
