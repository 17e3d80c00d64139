import random
import threading
import time
from collections import Counter
from contextlib import suppress

import psutil

PROCESSOR_FAULTS = {
    "response_delay_seconds": 11,  # Past the gateway's timeout.
    "response_delay_rate": 0.01,
    "dropped_request_rate": 0.05,
    "dropped_response_rate": 0.05,
    "lost_webhook_rate": 0.2,
    "duplicate_webhook_rate": 0.2,
    "reordered_webhook_rate": 0.3,
    "network_cost_delay_seconds": 1,
}
# Long enough for beat to send more messages than the worker has processes.
WORKER_STALL_SECONDS = 6
OUTAGE_TARGETS = ("api0", "api1", "worker", "beat", "redis", "smtp")


class FaultInjector:
    """While entered, the processor misbehaves and each part in turn is killed and restarted."""

    def __init__(self, stack, seed):
        self.stack = stack
        self.seed = seed
        self.random = random.Random(seed)
        self.outage_counts = Counter()
        self.is_stopping = threading.Event()
        self.thread = threading.Thread(target=self.run_outages)

    def __enter__(self):
        self.stack.sandbox.set_faults(seed=self.seed, **PROCESSOR_FAULTS)
        self.thread.start()
        return self

    def __exit__(self, *_exception):
        self.is_stopping.set()
        self.thread.join()
        self.stack.sandbox.set_faults(network_cost_delay_seconds=1)
        self.stack.wait_until_ready()

    def run_outages(self):
        while not self.is_stopping.is_set():
            for target in self.random.sample(OUTAGE_TARGETS, len(OUTAGE_TARGETS)):
                if self.is_stopping.wait(self.random.uniform(0.5, 2)):
                    return
                self.run_outage(target, self.random.uniform(0.5, 3))

    def run_outage(self, target, duration_seconds):
        self.outage_counts[target] += 1
        if target == "smtp":
            self.stack.stop_smtp()
            self.is_stopping.wait(duration_seconds)
            self.stack.start_smtp()
        else:
            if target == "redis":
                self.kill_redis_under_busy_worker()
            else:
                self.stack.kill_process(target)
            self.is_stopping.wait(duration_seconds)
            self.stack.start_process(target)

    def kill_redis_under_busy_worker(self):
        """Stall the worker's pool first, so that it holds prefetched, unacknowledged messages."""
        pool_processes = psutil.Process(self.stack.processes["worker"].pid).children()
        for process in pool_processes:
            with suppress(psutil.NoSuchProcess):
                process.suspend()
        time.sleep(WORKER_STALL_SECONDS)
        self.stack.kill_process("redis")
        for process in pool_processes:
            with suppress(psutil.NoSuchProcess):
                process.resume()
