import asyncio

import httpx

# More than the worker threads and database connections together.
REQUEST_COUNT = 100


def test_simultaneous_requests_do_not_exhaust_the_connection_pool(client):
    async def send_requests():
        transport = httpx.ASGITransport(client.app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as api:
            return await asyncio.gather(*(api.get("/health") for _ in range(REQUEST_COUNT)))

    responses = asyncio.run(send_requests())

    assert {response.status_code for response in responses} == {200}
