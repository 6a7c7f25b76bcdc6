"""The commands of `python -m mauka`.

Each imports its implementation when it runs, so that no command waits for another's libraries.
"""
