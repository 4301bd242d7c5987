// The first use of Intl in a process loads its locale data. A worker does that
// while the page is still reading its script.
new Intl.Collator().compare('a', 'b')
new Intl.NumberFormat().format(1.5)
new Intl.DateTimeFormat(undefined, { dateStyle: 'full' }).format()
new Intl.PluralRules().select(1)
close()
