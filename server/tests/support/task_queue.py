from asfound.celery_app import TASK_FUNCTIONS


class RecordingTaskQueue:
    """Holds `(task_name, ids)` pairs until the test runs them. Delayed tasks never run."""

    def __init__(self):
        self.pending_tasks = []
        self.delayed_tasks = []
        self.is_available = True

    def enqueue_task(self, task_name, *, delay_seconds=0, **ids):
        if self.is_available and delay_seconds:
            self.delayed_tasks.append((task_name, delay_seconds))
        elif self.is_available:
            self.pending_tasks.append((task_name, ids))
        return self.is_available

    def run_pending_tasks(self, services):
        while self.pending_tasks:
            task_name, ids = self.pending_tasks.pop(0)
            TASK_FUNCTIONS[task_name](services, **ids)
