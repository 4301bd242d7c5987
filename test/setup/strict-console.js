const { format } = require('node:util')

// NativeWind reads every core component as it loads.
const KNOWN = /^ImageBackground is deprecated/

// A test that expects a complaint takes it with `jest.spyOn(console, …)`.
const complaints = []
for (const level of ['error', 'warn']) {
  console[level] = (...parts) => {
    const text = format(...parts)
    if (!KNOWN.test(text))
      complaints.push(new Error(`console.${level}: ${text}`))
  }
}

afterEach(() => {
  const [first] = complaints.splice(0)
  if (first) throw first
})
