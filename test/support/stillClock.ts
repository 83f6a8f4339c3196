// Long work gives way by the clock. Held still, a test takes the same course on a busy machine.
performance.now = () => 0;
