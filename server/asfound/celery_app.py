from collections.abc import Callable

from asfound.integrations.task_queue import TaskName

TASK_FUNCTIONS: dict[TaskName, Callable[..., None]] = {}
