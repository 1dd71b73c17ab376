import logging

# httpx logs store URLs, which hold purchase tokens; the other two log every step of a render.
VERBOSE_LOGGER_NAMES = ("httpx", "fontTools", "weasyprint")


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s: %(message)s")
    for logger_name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)


def remove_query_string(record: logging.LogRecord) -> bool:
    """A query string can hold a client's name or a link's signature."""
    record.args = tuple(
        argument.partition("?")[0] if isinstance(argument, str) else argument
        for argument in record.args or ()
    )
    return True
