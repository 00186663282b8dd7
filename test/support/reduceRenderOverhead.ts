// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// React calls this for every fiber, and the preset's mock would record each call.
performance.now = Date.now;
