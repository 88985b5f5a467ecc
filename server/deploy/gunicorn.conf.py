import os

wsgi_app = "config.wsgi"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Threads keep a worker responsive, and alive, while it streams an export or decodes a photo.
threads = 4
