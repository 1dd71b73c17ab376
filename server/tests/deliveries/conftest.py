from datetime import timedelta

import pytest

from asfound.clock import get_current_time
from asfound.deliveries.tasks import requeue_stalled_reports
from tests.support.reports import create_sending_report, send_report


@pytest.fixture
def sending_report_id(http_client):
    return create_sending_report(http_client)


@pytest.fixture
def sent_report_id(sending_report_id, run_pending_tasks):
    run_pending_tasks()
    return sending_report_id


@pytest.fixture
def resend_report(http_client, sent_report_id, run_pending_tasks):
    def resend_and_deliver(**overrides):
        response = send_report(http_client, sent_report_id, **overrides)
        run_pending_tasks()
        return response

    return resend_and_deliver


@pytest.fixture
def run_recovery(services, run_pending_tasks, time_machine):
    """`run_recovery(minutes=3)` advances the clock, then runs the periodic task and the worker."""

    def run_recovery_after(**duration):
        time_machine.move_to(get_current_time() + timedelta(**duration))
        requeue_stalled_reports(services)
        run_pending_tasks()

    return run_recovery_after


@pytest.fixture
def intercept_next_call(monkeypatch):
    """Run `callback` once, right after the next call of `target.method_name` returns."""

    def install_interceptor(target, method_name, callback):
        original_method = getattr(target, method_name)

        def call_then_run_callback(*args, **kwargs):
            monkeypatch.setattr(target, method_name, original_method)
            result = original_method(*args, **kwargs)
            callback()
            return result

        monkeypatch.setattr(target, method_name, call_then_run_callback)

    return install_interceptor
