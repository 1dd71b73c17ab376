import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

POLL_INTERVAL_SECONDS = 0.05


def run_concurrently(function, arguments):
    """Call `function` once per argument, in threads that start together. Return the results."""
    arguments = list(arguments)
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def wait_until(get_result, timeout_seconds=60):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result within timeout_seconds={timeout_seconds}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
