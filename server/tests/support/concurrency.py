import threading
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(*functions):
    """Start every function at the same instant, and return their results in order."""
    barrier = threading.Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
