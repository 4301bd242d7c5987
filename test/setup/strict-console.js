const { format } = require('node:util')

// A test that expects a complaint takes it with `jest.spyOn(console, …)`.
const complaints = []
for (const level of ['error', 'warn']) {
  console[level] = (...parts) => {
    complaints.push(new Error(`console.${level}: ${format(...parts)}`))
  }
}

afterEach(() => {
  const [first] = complaints.splice(0)
  if (first) throw first
})
