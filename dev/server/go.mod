module lakmus/server/dev

go 1.26.8

require lakmus/server v0.0.0

replace lakmus/server => ../../server
