import asyncio

from asfound.database import MAX_REQUEST_SESSIONS
from tests.support.network import create_async_http_client

REQUEST_COUNT = 3 * MAX_REQUEST_SESSIONS


async def send_burst(app, headers):
    async with create_async_http_client(app) as http_client:
        requests = [http_client.get("/workspace", headers=headers) for _ in range(REQUEST_COUNT)]
        return await asyncio.gather(*requests)


def test_burst_larger_than_the_thread_and_connection_pools_is_served(app, http_client):
    responses = asyncio.run(send_burst(app, dict(http_client.headers)))

    assert [response.status_code for response in responses] == [200] * REQUEST_COUNT
