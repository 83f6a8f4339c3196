/** Adds up the work of a long job, and says each time that another stretch of it is done. */
export function stretchesOf(length: number): (work: number) => boolean {
  let done = 0;
  return (work) => {
    done += work;
    if (done < length) return false;
    done = 0;
    return true;
  };
}
