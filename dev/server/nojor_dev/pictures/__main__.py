import argparse
import sys

from nojor_dev.pictures import SUBJECTS, draw_picture

parser = argparse.ArgumentParser(description="Write a generated JPEG to standard output.")
parser.add_argument("subject", choices=SUBJECTS)
parser.add_argument("--seed", type=int, default=0)
parser.add_argument("--progress-pct", type=int, default=0)
arguments = parser.parse_args()

sys.stdout.buffer.write(
    draw_picture(arguments.subject, seed=arguments.seed, progress_pct=arguments.progress_pct)
)
